// What a model must get right before it is used, and which languages it is then offered for.
import { writeSummary } from '../summary/written/index.js';
import { LANGUAGES, SPOKEN, TARGETS } from '../translation/languages.js';
import { needsNoModel, translateText } from '../translation/text.js';

const SUMMARIES = [
  {
    format: 'actions',
    transcript:
      '陳太: 通告本來係Mandy負責，而家改由阿強負責，星期五之前貼出嚟。',
    marks: /阿強：.*通告.*星期五/,
  },
  {
    format: 'bullets',
    request: 'one point',
    transcript: 'Ann: We have decided to raise the monthly fee to 80 dollars.',
    marks: /fee.*80|80.*fee/,
  },
];

async function passes(writer, from, target) {
  if (needsNoModel(from, target)) {
    return true;
  }
  const text = await translateText(writer, {
    text: LANGUAGES[from].trial,
    from,
    target,
  });
  return LANGUAGES[target].marks.every(mark => mark.test(text));
}

/** Throws unless it can do both jobs. Each figure is a list of language codes. */
export async function tryModel(writer, onShare) {
  for (const { marks, ...input } of SUMMARIES) {
    const { text } = await writeSummary(writer, input, { onProgress() {} });
    if (!marks.test(text)) {
      throw new Error(`it summarised "${input.transcript}" as "${text}"`);
    }
  }
  const steps = 2 * SPOKEN.length + TARGETS.length;
  let done = 0;
  async function passing(languages, test) {
    const passed = [];
    for (const language of languages) {
      if (await test(language)) {
        passed.push(language);
      }
      onShare(++done / steps);
    }
    return passed.join(' ');
  }
  const figures = {
    intoChinese: await passing(SPOKEN, from => passes(writer, from, 'zh-Hans')),
    intoEnglish: await passing(SPOKEN, from => passes(writer, from, 'en')),
    fromEnglish: await passing(
      TARGETS,
      target => target.startsWith('zh-') || passes(writer, 'en', target),
    ),
  };
  if (
    !/\ben\b/.test(figures.intoChinese) ||
    !/\byue\b/.test(figures.intoEnglish)
  ) {
    throw new Error('it cannot translate between Chinese and English');
  }
  return figures;
}
