import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  encodeWav,
  floatToPcm,
  isSpeechWav,
  parseWav,
  pcmToFloat,
  wavHeader,
} from './wav.js';

const oneSecond = new Int16Array(16000).fill(1000);

test('a written file is read back', () => {
  const wav = parseWav(encodeWav(oneSecond));
  assert.deepEqual(wav, {
    isPcm: true,
    channels: 1,
    sampleRate: 16000,
    bitsPerSample: 16,
    dataOffset: 44,
    dataBytes: 32000,
    durationSec: 1,
  });
  assert.equal(isSpeechWav(wav), true);
  assert.equal(isSpeechWav(parseWav(encodeWav(oneSecond, 24000))), false);
});

test('an unfinished header gives the whole samples that the file holds', () => {
  for (const stated of [0, 0xffffffff - 36]) {
    assert.equal(parseWav(wavHeader(stated), 44 + 6401).dataBytes, 6400);
  }
});

test('chunks before and after the samples are not audio', () => {
  const file = Buffer.from(encodeWav(oneSecond));
  const oddChunk = Buffer.from('LIST\x03\0\0\0abc\0', 'latin1');
  const wav = parseWav(
    Buffer.concat([
      file.subarray(0, 36),
      oddChunk,
      file.subarray(36),
      oddChunk,
    ]),
  );
  assert.deepEqual([wav.dataOffset, wav.dataBytes], [56, 32000]);
});

test('the extensible form names its real encoding', () => {
  const header = Buffer.from(wavHeader(0));
  header.writeUInt32LE(40, 16);
  header.writeUInt16LE(0xfffe, 20);
  const extensible = encoding => {
    const extension = Buffer.alloc(24);
    extension.writeUInt16LE(encoding, 8);
    return parseWav(
      Buffer.concat([header.subarray(0, 36), extension, header.subarray(36)]),
    );
  };
  assert.equal(isSpeechWav(extensible(1)), true);
  assert.equal(isSpeechWav(extensible(3)), false);
});

test('other files and cut headers are not WAV', () => {
  assert.equal(parseWav(Buffer.from('OggS and more than twelve bytes')), null);
  for (let length = 0; length < 44; length++) {
    assert.equal(parseWav(wavHeader(0).subarray(0, length)), null);
  }
  assert.equal(parseWav(wavHeader(0, 0)), null);
});

test('samples survive conversion, and loud ones clip', () => {
  const pcm = floatToPcm([0, 0.5, -1, 1, 3, -3]);
  assert.deepEqual([...pcm], [0, 16384, -32768, 32767, 32767, -32768]);
  const unaligned = new Uint8Array([9, ...new Uint8Array(pcm.buffer)]);
  assert.deepEqual(floatToPcm(pcmToFloat(unaligned.subarray(1))), pcm);
});
