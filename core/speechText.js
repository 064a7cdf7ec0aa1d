export const MAX_SPEECH_CHARACTERS = 5000;

/** The text that is counted, priced and read. Sentence offsets index this. */
export const cleanSpeechText = text =>
  text.replace(/\r\n?/g, '\n').normalize('NFC').trim();

/** Code points, so that 𨋢 is one. */
export const countCharacters = text => Array.from(cleanSpeechText(text)).length;
