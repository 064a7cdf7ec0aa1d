import { encodeWav, isSpeechWav, parseWav } from '../../../core/wav.js';
import { ApiError } from '../errors.js';
import { badRequest, describeInvalid } from './errorReplies.js';

export const badAudio = message => new ApiError(422, 'bad_audio', message);

function decode(bytes) {
  const wav = parseWav(bytes);
  if (!wav) {
    throw badAudio('The audio is not a WAV file.');
  }
  if (!isSpeechWav(wav)) {
    throw badAudio(
      `The audio must be mono 16 kHz 16-bit PCM. It has ${wav.channels} channel(s) at ${wav.sampleRate} Hz and ${wav.bitsPerSample} bits.`,
    );
  }
  if (wav.dataBytes === 0) {
    throw badAudio('The audio is empty.');
  }
  // Written afresh, so that the same samples always make the same file.
  const pcm = bytes.subarray(wav.dataOffset, wav.dataOffset + wav.dataBytes);
  return { wav: encodeWav(pcm), durationSec: wav.durationSec };
}

async function readParts(request) {
  const fields = {};
  let audio;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') {
        fields[part.fieldname] = part.value;
      } else {
        const bytes = await part.toBuffer();
        audio = part.fieldname === 'audio' ? bytes : audio;
      }
    }
  } catch (error) {
    throw error.statusCode === 413
      ? error
      : badRequest(`The multipart form is broken: ${error.message}`);
  }
  return { fields, audio };
}

export function checkAgainst(request, schema, value, name) {
  const validate = request.compileValidationSchema(schema);
  if (!validate(value)) {
    throw describeInvalid(validate.errors, name);
  }
  return value;
}

/**
 * Reads a multipart form of text fields and one WAV file named `audio`.
 * Resolves to `{fields, wav, durationSec}`, where `wav` holds the bytes of a
 * plain mono 16 kHz 16-bit file and `fields` has met the JSON Schema given.
 */
export async function readAudioForm(request, schema) {
  if (!request.isMultipart()) {
    throw badRequest('The body must be multipart/form-data.');
  }
  const { fields, audio } = await readParts(request);
  checkAgainst(request, schema, fields, 'the form');
  if (!audio) {
    throw badRequest('The form has no file named audio.');
  }
  return { fields, ...decode(audio) };
}

// Route options that describe such a form in OpenAPI. readAudioForm checks it.
export const audioFormRoute = (summary, { required, properties }) => ({
  schema: {
    summary,
    consumes: ['multipart/form-data'],
    body: {
      type: 'object',
      required: [...required, 'audio'],
      properties: {
        ...properties,
        audio: { type: 'string', format: 'binary' },
      },
    },
  },
  attachValidation: true,
});
