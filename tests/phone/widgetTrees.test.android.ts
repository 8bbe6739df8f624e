import { AppRegistry } from 'react-native';

import { plainExample } from '../../src/core/word';
import { launch, planned, tap } from './support/app';
import { system } from './support/system';

const registered = jest.spyOn(AppRegistry, 'registerHeadlessTask');
jest.requireActual('../../src/device/widgets/widgetBridge');

/** Android runs this task with the app closed. */
const redrawAlone = (widgetName) =>
  registered.mock.calls[0][1]()({ widgetName, widgetId: 1, width: 160, widgetAction: 'WIDGET_UPDATE' });
const textsOf = (name) => system.widgetTrees[name].light.children.map(({ props }) => props.text);

it('the small widget has the word and its translation, and the medium one adds the example', async () => {
  await launch({ days: 'v', settings: { targetLang: 'ja', refLang: 'de' } });
  const { forms, examples } = planned(0);
  expect(textsOf('SmallWord')).toEqual(['Heute', forms.ja.text, forms.de.text]);
  expect(textsOf('MediumWord')).toEqual([...textsOf('SmallWord'), plainExample(examples.ja)]);
  expect(system.widgetTrees.SmallWord.light.children[1].props.fontFamily).toBe('NotoSansJP-Medium');
});

it('both are grey in light and dark, and a tap opens Today', async () => {
  await launch({ days: 'v' });
  for (const { light, dark } of Object.values(system.widgetTrees)) {
    expect(light.props).toMatchObject({ clickAction: 'OPEN_URI', clickActionData: { uri: 'dailyword:///' } });
    expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(['#ffffff', '#1c1c1c']);
  }
  const colours = JSON.stringify(system.widgetTrees).match(/#\w{6}/g);
  expect(colours.filter((colour) => !/#(..)\1\1/.test(colour))).toEqual([]);
});

it('the midnight alarm draws the new word with the app closed, and sets the next alarm', async () => {
  await launch({ days: 'v' });
  await tap('mark-learned');
  expect(textsOf('SmallWord')[0]).toBe('Learned');
  jest.setSystemTime(system.widgetAlarm);
  await redrawAlone('SmallWord');
  expect(textsOf('SmallWord').slice(0, 2)).toEqual(['Today', planned(1).forms.es.text]);
  expect(system.widgetAlarm).toBe(Date.parse('2027-01-08'));
});

it('with no snapshot, a widget asks for the app to be opened', async () => {
  await redrawAlone('MediumWord');
  expect(textsOf('MediumWord')).toEqual(["Open the app to get today's word"]);
});
