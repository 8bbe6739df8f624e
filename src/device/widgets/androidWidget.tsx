/** The Android widgets' trees. They are drawn to bitmaps outside React, so they can use no hooks. */

import type { JSX } from 'react';
import { FlexWidget, TextWidget, type HexColor, type WidgetInfo } from 'react-native-android-widget';
import type { LocalDate } from '../../core/dates';
import { faceOn, type WidgetSnapshot } from '../../core/snapshot';
import { fittedSize, typefaceFor } from '../../core/typesetting';
import { TODAY_URL } from './bridge';

/** As named in app.json. */
export const WIDGET_NAMES = ['SmallWord', 'MediumWord'];

// With no snapshot there is no interface language either.
const NO_SNAPSHOT = "Open the app to get today's word";
const PADDING = 14;

type Inks = Record<'paper' | 'ink' | 'soft', HexColor>;
const LIGHT: Inks = { paper: '#ffffff', ink: '#111111', soft: '#595959' };
const DARK: Inks = { paper: '#1c1c1c', ink: '#f5f5f5', soft: '#b0b0b0' };

function lines(
  info: WidgetInfo,
  snapshot: WidgetSnapshot | null,
  date: LocalDate,
  inks: Inks,
): JSX.Element[] {
  const line = (key: string, text: string, maxLines: number, style: object): JSX.Element => (
    <TextWidget
      key={key}
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{ fontSize: 14, color: inks.ink, ...style }}
    />
  );
  const face = faceOn(snapshot, date);
  if (!snapshot || !face) return [line('empty', snapshot?.emptyText ?? NO_SNAPSHOT, 4, {})];

  const target = { fontFamily: typefaceFor(snapshot.targetLang, 'text') };
  const reference = { fontFamily: typefaceFor(snapshot.refLang, 'text') };
  const wordStyle = {
    fontFamily: typefaceFor(snapshot.targetLang, 'word'),
    fontSize: fittedSize(face.wordText, info.width - 2 * PADDING, 30, 14),
  };
  return [
    line('caption', face.caption, 1, { ...reference, fontSize: 12, color: inks.soft }),
    line('word', face.wordText, 2, wordStyle),
    line('translation', face.translation, 2, reference),
    ...(info.widgetName === 'MediumWord'
      ? [line('example', face.example, 2, { ...target, color: inks.soft, marginTop: 4 })]
      : []),
  ];
}

export function drawWidget(
  info: WidgetInfo,
  snapshot: WidgetSnapshot | null,
  date: LocalDate,
): Record<'light' | 'dark', JSX.Element> {
  const face = faceOn(snapshot, date);
  const card = (inks: Inks): JSX.Element => (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URL }}
      accessibilityLabel={
        face ? `${face.wordText}, ${face.translation}` : (snapshot?.emptyText ?? NO_SNAPSHOT)
      }
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: PADDING,
        borderRadius: 20,
        backgroundColor: inks.paper,
      }}
    >
      {lines(info, snapshot, date, inks)}
    </FlexWidget>
  );
  return { light: card(LIGHT), dark: card(DARK) };
}
