import { secondsOf } from '../audio/samples.js';
import { lengthOf, spansWithin } from '../audio/spans.js';
import { timePieces } from '../whisper/alignment.js';
import { createGuides } from '../whisper/guide/index.js';
import { openWordList } from '../whisper/guide/wordList.js';
import { heardSpans, withoutGuesses } from '../whisper/heardSpans.js';
import {
  detectLanguage,
  languageToken,
  turnsOf,
} from '../whisper/languages.js';
import { openModel } from '../whisper/model.js';
import { search, searchShort } from '../whisper/search.js';
import { SYLLABLE_FRAME_SEC } from '../whisper/syllableGraph.js';
import { after } from '../whisper/tokenTree.js';

const MOST_TOKENS_A_SECOND = 20;
const SPARE_SEC = 0.5;
const SHORT_SEC = 4;
const DRAFT_MS = 300;

const turnsIn = (steps, spans, detected) =>
  turnsOf(withoutGuesses(timePieces(steps, spans), spans), detected);

/** Calls `onTurns` with what a search has written so far, a few times a second. */
function drafting(onTurns, spans, detected) {
  let due = 0;
  return steps => {
    if (performance.now() >= due && steps.some(step => step.text)) {
      const reach = Math.max(
        spans[0].start,
        ...steps.slice(-3).map(step => step.focus),
      );
      const soFar = spansWithin(spans, 0, reach + SPARE_SEC);
      onTurns(turnsIn(steps, soFar, detected));
      due = performance.now() + DRAFT_MS;
    }
  };
}

/** Whisper as a recogniser (see listen.js), with its adapter if it has one. */
export async function openWhisper(options) {
  const {
    config,
    tokens,
    encode,
    openLateLayers,
    openSyllableHead,
    openDecoder,
  } = await openModel(options);
  const { adapterPath } = options.model;
  const hearSyllables = adapterPath && (await openSyllableHead(adapterPath));
  const guideFor = adapterPath && createGuides(await openWordList());
  const treeFor = await openDecoder(adapterPath);
  await openLateLayers();
  const start = config.decoder_start_token_id;

  async function recognise(window, { signal, onTurns, ...asked }) {
    const { states, layers, voiceStates } = await encode(window.samples);
    const seconds = secondsOf(window.samples) + SPARE_SEC;
    const frames = (adapterPath ? await hearSyllables(layers) : []).slice(
      0,
      seconds / SYLLABLE_FRAME_SEC,
    );
    const spans = adapterPath
      ? heardSpans(window.spans, frames)
      : window.spans.filter(span => !span.unsure);
    if (!spans.length) {
      return { turns: [], spans, voiceStates };
    }
    const tree = await treeFor(states);
    const [scores] = await tree.grow([after(null, start)]);
    const { code: detected, forbidden } = detectLanguage(
      config,
      { scores, frames, spans },
      asked,
    );
    const isAdapted = detected === 'zh' && adapterPath;
    const opening = [
      start,
      languageToken(config, isAdapted ? 'yue' : detected),
      config.task_to_id.transcribe,
      config.no_timestamps_token_id,
    ];
    const isShort = lengthOf(spans) < SHORT_SEC;
    const steps = await (isShort && isAdapted ? searchShort : search)(tree, {
      opening,
      tokens,
      spans,
      guide: isAdapted ? guideFor(frames) : undefined,
      forbidden,
      mostTokens: Math.min(
        config.max_target_positions - opening.length,
        Math.ceil(MOST_TOKENS_A_SECOND * seconds),
      ),
      signal,
      onSteps: onTurns && drafting(onTurns, spans, detected),
    });
    const turns = turnsIn(steps, spans, detected);
    return { turns, spans, voiceStates };
  }

  return { recognise };
}
