import { Tokenizer } from '@huggingface/tokenizers';

// Byte-level BPE spells the bytes that do not print as U+0100 and up, in order.
const prints = byte =>
  (byte > 32 && byte < 127) || (byte > 160 && byte !== 173);
const UNPRINTED = Array.from({ length: 256 }, (_, byte) => byte).filter(
  byte => !prints(byte),
);
const byteOf = letter =>
  UNPRINTED[letter.charCodeAt(0) - 256] ?? letter.charCodeAt(0);

/**
 * Adds `bytes` to the `pending` start of a character. Gives the characters that
 * are now whole and the bytes still pending, or null if no character goes so.
 */
export function appendBytes(pending, bytes) {
  const all = Buffer.concat([pending, bytes]);
  const text = new TextDecoder('utf-8', { ignoreBOM: true }).decode(all, {
    stream: true,
  });
  return text.includes('\uFFFD')
    ? null
    : { text, pending: all.subarray(Buffer.byteLength(text)) };
}

/** The tokens that may be written, and the bytes of each. */
export function openTokens(tokenizerJson, tokenizerConfig, config) {
  const tokenizer = new Tokenizer(tokenizerJson, tokenizerConfig);
  const end = config.eos_token_id;
  const spellings = Array.from({ length: end }, (_, id) =>
    tokenizer.id_to_token(id),
  );
  const suppressed = new Set(config.suppress_tokens);

  /** The token that goes on with `character` once so many of its bytes are `written`, if one does. */
  function continuing(character, written) {
    const { ids } = tokenizer.encode(character, { add_special_tokens: false });
    let at = 0;
    return ids.find(id => {
      const begins = at;
      at += spellings[id].length;
      return begins === written;
    });
  }

  return {
    end,
    continuing,
    isAllowed: id => !suppressed.has(id),
    bytesOf: id => Buffer.from([...spellings[id]].map(byteOf)),
  };
}
