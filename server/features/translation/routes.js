import { TRANSLATION_WINDOW_SEC } from '../../../core/prices.js';
import { WINDOW_TAIL_SEC, WINDOWS_AHEAD } from '../../../core/watch.js';
import { WAV_HEADER_BYTES } from '../../../core/wav.js';
import { PARTS } from '../../engines/links/media.js';
import { LIMITS } from '../../limits.js';
import {
  audioFormRoute,
  badAudio,
  readAudioForm,
} from '../../plumbing/http/audioForm.js';
import { allowance, perMinute } from '../../plumbing/http/rateLimit.js';
import {
  CLIENT_ID_PATTERN,
  fields,
  matching,
  NO_TOKEN,
} from '../../plumbing/http/schemas.js';
import { sha256 } from '../../plumbing/storage/files.js';
import { bearerToken } from '../accounts/routes.js';
import { readBalance } from '../credits/ledger.js';
import { supportedLink } from '../jobs/linkJobs.js';
import { createRelayMeter } from './relayMeter.js';
import { createTickets } from './tickets.js';
import { createWatchedMedia } from './watchedMedia.js';
import { offerWithin, readWindowKey, translateWindow } from './windows.js';

const OFFER_WAIT_MS = 3000;
const SPARE_WINDOW_SEC = 0.5;
const TICKET_SPARE_SEC = 60 * 60;
const ASKS_A_MINUTE = 120;
const RELAYS_A_MINUTE = 600;
// A window that is refused has been heard for nothing.
const REFUSALS_A_MINUTE = 12;

const WINDOW = {
  refKey: matching(
    `^${CLIENT_ID_PATTERN}:(0|[1-9]\\d{0,5})$`,
    'watchId:window',
  ),
  target: matching(
    '^[A-Za-z-]{2,20}$',
    'a language tag, such as en or zh-Hant',
  ),
};
const FOLLOWING = {
  skipSec: { type: 'number', minimum: 0, maximum: WINDOW_TAIL_SEC },
  ahead: { type: 'integer', minimum: 0, maximum: WINDOWS_AHEAD },
};
const FORM = fields(WINDOW, {
  skipSec: matching(
    `^([0-${WINDOW_TAIL_SEC - 1}](\\.\\d{1,20})?|${WINDOW_TAIL_SEC})$`,
    `a number from 0 to ${WINDOW_TAIL_SEC}`,
  ),
  ahead: matching(
    `^[0-${WINDOWS_AHEAD}]$`,
    `a whole number from 0 to ${WINDOWS_AHEAD}`,
  ),
});
const TICKET = { type: 'string', maxLength: 1000 };

const audioSecOf = ({ skipSec }) =>
  TRANSLATION_WINDOW_SEC + (skipSec === undefined ? 0 : WINDOW_TAIL_SEC);

function watchRoutes(app, context, translate) {
  const tickets = createTickets(context);
  const watched = createWatchedMedia(context.links);
  const metered = createRelayMeter();
  const takeOpening = perMinute(app, LIMITS.linksPerMinute, 'links');
  const onRequest = perMinute(app, RELAYS_A_MINUTE, 'parts of videos');

  app.post(
    '/watch',
    {
      schema: {
        summary: 'Open a link for playing; free',
        body: fields({ url: { type: 'string' } }),
      },
    },
    async request => {
      const link = supportedLink(request.body.url);
      await takeOpening(request);
      const unpaid = (await readBalance(context.db, request.userId)) <= 0;
      const { probed, isPlaylist } = await watched.open(link, { unpaid });
      const { url, title, durationSec } = probed;
      const tokenHash = sha256(bearerToken(request));
      const ticket = tickets.issue({
        url,
        tokenHash,
        lifeSec: durationSec + TICKET_SPARE_SEC,
      });
      // Android's player knows a playlist only by its name.
      const mediaPath = `/watch/media${isPlaylist ? '.m3u8' : ''}?ticket=${ticket}`;
      return { url, title, durationSec, ticket, mediaPath };
    },
  );

  async function relay({ query, params: { part }, headers: { range } }, reply) {
    const ticket = await tickets.redeem(query.ticket);
    const left = new AbortController();
    reply.raw.on('close', () => left.abort());
    const partAddress = name =>
      `${part ? '' : 'media/'}${name}?ticket=${encodeURIComponent(query.ticket)}`;
    const { status, headers, body } = await metered(ticket, part, () =>
      watched.use(ticket.url, media =>
        media.read({ part, partAddress, range, signal: left.signal }),
      ),
    );
    return reply
      .code(status)
      .headers({ ...headers, 'cache-control': 'private' })
      .send(body);
  }

  for (const path of [
    '/watch/media',
    '/watch/media.m3u8',
    '/watch/media/:part',
  ]) {
    const schema = {
      ...NO_TOKEN,
      summary: "Relay a link's video, with Range",
      querystring: fields({ ticket: TICKET }),
      ...(path.includes(':') && { params: fields({ part: { enum: PARTS } }) }),
    };
    app.get(path, { schema, onRequest, exposeHeadRoute: false }, relay);
  }

  app.post(
    '/watch/translate',
    {
      schema: {
        summary: "Translate a window of a link's sound",
        body: fields({ ...WINDOW, ticket: TICKET }, FOLLOWING),
      },
    },
    async request => {
      const { body } = request;
      const { url } = await tickets.redeem(body.ticket);
      const startSec =
        readWindowKey(body.refKey).window * TRANSLATION_WINDOW_SEC;
      async function readPcm() {
        const pcm = await watched.use(url, media =>
          media.samples({ startSec, durationSec: audioSecOf(body) }),
        );
        if (pcm.length === 0) {
          throw badAudio('The sound ends before that window.');
        }
        return pcm;
      }
      return translate(request, { ...body, content: url, readPcm });
    },
  );
}

export async function translationRoutes(app, context) {
  const { translation } = context.engines;
  const refusals = allowance(app, {
    max: REFUSALS_A_MINUTE,
    what: 'windows that could not be translated',
    keyGenerator: request => request.userId,
  });

  const translate = (request, window) =>
    translateWindow(context, {
      ...window,
      userId: request.userId,
      async rationed(listen) {
        await refusals.take(request);
        const heard = await listen();
        await refusals.giveBack(request);
        return heard;
      },
    });

  app.get(
    '/translate/languages',
    {
      schema: {
        summary: 'The language pairs on offer; 202 while the models arrive',
      },
      onRequest: perMinute(app, ASKS_A_MINUTE, 'requests for the languages'),
    },
    async (_, reply) =>
      (await offerWithin(translation, OFFER_WAIT_MS)) ??
      reply.code(202).send({ progress: translation.status().progress ?? null }),
  );

  app.post(
    '/translate',
    audioFormRoute('Translate a 10-second window', FORM),
    async request => {
      const {
        fields: form,
        wav,
        durationSec,
      } = await readAudioForm(request, FORM);
      if (durationSec > audioSecOf(form) + SPARE_WINDOW_SEC) {
        throw badAudio(
          `A window lasts ${audioSecOf(form)} s, not ${durationSec.toFixed(1)}.`,
        );
      }
      return translate(request, {
        ...form,
        skipSec: Number(form.skipSec ?? 0),
        ahead: Number(form.ahead ?? 0),
        content: wav,
        readPcm: () => wav.subarray(WAV_HEADER_BYTES),
      });
    },
  );

  watchRoutes(app, context, translate);
}
