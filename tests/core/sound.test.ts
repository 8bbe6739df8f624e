import { describe, expect, it } from 'vitest';
import { guideBars, meteredBars } from '../../src/core/takes';
import { chooseVoice, spokenText } from '../../src/core/voices';

const voices = (...tags) => tags.map((language) => ({ identifier: language, language }));

describe('the voice', () => {
  it.each([
    ['yue', ['zh-CN', 'yue-HK'], 'yue-HK'],
    ['yue', ['zh-CN', 'zh-HK'], 'zh-HK'],
    ['yue', ['zh-CN', 'zh-TW'], undefined],
    ['zh', ['zh-HK'], undefined],
    ['zh', ['zh-TW', 'cmn_CN'], 'cmn_CN'],
    ['es', ['es-ES', 'es-US'], 'es-US'],
    ['es', ['es-ES', 'et-EE'], 'es-ES'],
    ['pt', ['pt-PT', 'pt_BR'], 'pt_BR'],
    ['ko', ['kok-IN'], undefined],
  ])('for %s among %j is %s', (language, tags, expected) => {
    expect(chooseVoice(language, voices(...tags))?.language).toBe(expected);
  });

  it('is never one that sends text off the device', () => {
    const remote = [
      { identifier: 'Google US English', language: 'en-US', localService: false },
      { identifier: 'en-us-x-sfg-network', language: 'en-US' },
    ];
    expect(chooseVoice('en', remote)).toBeUndefined();
  });

  it('is a joke voice only as a last resort', () => {
    const listed = ['com.apple.speech.synthesis.voice.Bells', 'com.apple.voice.compact.en-US.Samantha'];
    expect(
      chooseVoice(
        'en',
        listed.map((identifier) => ({ identifier, language: 'en-US' })),
      ).identifier,
    ).toBe(listed[1]);
  });

  it('is given からい for 辛い meaning spicy', () => {
    expect(spokenText({ text: '辛い', kana: 'からい', romanisation: 'karai' })).toBe('からい');
  });
});

describe('bars', () => {
  const peaks = (bars) =>
    bars.filter((bar, index) => bar > (bars[index - 1] ?? 0) && bar >= (bars[index + 1] ?? 0));

  it('of a take follow its metering, whatever its length', () => {
    const bars = meteredBars([-160, -Infinity, 0, 3]);
    expect([bars.length, bars[0], bars[15], bars[16], bars[31]]).toEqual([32, 0, 0, 99, 99]);
  });

  it('of the guide swell once per syllable, most where it is stressed', () => {
    const [bo, le, to] = peaks(guideBars('es', { text: 'boleto', romanisation: 'boˈleto' }));
    expect(le).toBeGreaterThan(Math.max(bo, to) * 1.5);
    expect(peaks(guideBars('yue', { text: '唔該', romanisation: 'm4 goi1' }))).toHaveLength(2);
    expect(peaks(guideBars('zh', { text: '登机牌', romanisation: 'dēngjīpái' }))).toHaveLength(3);
  });
});
