// Reads a text with its pause marks and, given `roles`, as a dialogue.
import { findLabels } from '../../../core/dialogue.js';
import { findPauses } from '../../../core/pauses.js';
import { findVoice } from '../../../core/voices.js';
import { describeReading, readText } from './reading/index.js';

// A language has two voices, so further people in one of them speak higher or lower.
const SEMITONES = [0, 3, -2.5, 5];

// The reader passes over a null in silence, and offsets stay as they were.
const blank = text => text.replace(/[^\n]/g, '\0');
const byStart = (a, b) => a.start - b.start;

function withoutMarks(text, pauses) {
  const pieces = pauses.map(
    ({ start, end }, i) =>
      `${text.slice(pauses[i - 1]?.end, start)}${blank(text.slice(start, end - 1))}\n`,
  );
  return pieces.join('') + text.slice(pauses.at(-1)?.end);
}

/** Each turn runs to the next. Its name fills `start` to `end`. */
function turnsOf(text, { voiceId, roles = [] }) {
  const voices = new Map(
    roles.map((role, index) => {
      const before = roles
        .slice(0, index)
        .filter(other => other.voiceId === role.voiceId);
      const semitones = SEMITONES[before.length % SEMITONES.length];
      return [role.name, { id: role.voiceId, semitones }];
    }),
  );
  return [
    { start: 0, end: 0, voice: { id: voiceId, semitones: 0 } },
    ...findLabels(text)
      .filter(({ name }) => voices.has(name))
      .map(label => ({ ...label, voice: voices.get(label.name) })),
  ];
}

/** Reads each language's turns together, so that the work is linear in the text. */
function readTurns(text, request, read) {
  const { choices = [] } = request;
  const pauses = findPauses(text);
  const words = withoutMarks(text, pauses);
  const turns = turnsOf(text, request);
  const languageOf = ({ voice }) => findVoice(voice.id).language;
  const readings = [...new Set(turns.map(languageOf))].map(language => {
    const own = turns.map((turn, i) => {
      const said = words.slice(turn.end, turns[i + 1]?.start);
      return (
        blank(text.slice(turn.start, turn.end)) +
        (languageOf(turn) === language ? said : blank(said))
      );
    });
    const ownChoices = choices.filter(
      choice => (choice.language ?? languageOf(turns[0])) === language,
    );
    return {
      ...read(own.join(''), { language, choices: ownChoices }),
      language,
    };
  });
  return {
    pauses,
    turns,
    readings,
    unsayable: [...new Set(readings.flatMap(({ unsayable }) => unsayable))],
    applied: readings.flatMap(({ applied }) => applied),
  };
}

/**
 * `text` is clean, and `request` is `{voiceId, roles?, choices?}`. Gives what `readText`
 * does, with a `voice: {id, semitones}` on each sentence, and `pauses`.
 */
export function readScript(text, request) {
  const { turns, readings, ...rest } = readTurns(text, request, readText);
  // A sentence that reaches into a pause mark takes the whole of it.
  const markEnds = new Set(rest.pauses.map(({ end }) => end));
  let turn = 0;
  const sentences = readings
    .flatMap(reading => reading.sentences)
    .sort(byStart)
    .map(sentence => {
      while (turns[turn + 1]?.start < sentence.end) {
        turn += 1;
      }
      const end = sentence.end + (markEnds.has(sentence.end + 1) ? 1 : 0);
      return { ...sentence, end, voice: turns[turn].voice };
    });
  return { sentences, ...rest };
}

/** The same as people are shown it. Each token says its `language`. */
export function describeScript(text, request) {
  const { readings, unsayable, applied } = readTurns(
    text,
    request,
    describeReading,
  );
  const said = readings.filter(({ spoken }) => spoken);
  const lines = said.flatMap(({ spoken, tokens, language }) => {
    // `spoken` ends a line wherever a token does, and a turn is whole lines.
    const own = spoken.split('\n').map(line => ({ line, tokens: [] }));
    let at = 0;
    for (const token of tokens) {
      own[at].start ??= token.start;
      own[at].tokens.push({ ...token, language });
      at += token.after.endsWith('\n') ? 1 : 0;
    }
    return own;
  });
  lines.sort(byStart);
  return {
    spoken: lines.map(({ line }) => line).join('\n'),
    tokens: lines.flatMap(({ tokens }) => tokens),
    unsayable,
    applied,
  };
}
