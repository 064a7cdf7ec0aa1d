import { TRANSLATION_WINDOW_SEC } from '../../../core/prices.js';
import { encodeWav } from '../../../core/wav.js';
import {
  audioFormRoute,
  badAudio,
  readAudioForm,
} from '../../plumbing/http/audioForm.js';
import { allowance } from '../../plumbing/http/rateLimit.js';
import {
  CLIENT_ID_PATTERN,
  fields,
  matching,
  NO_TOKEN,
} from '../../plumbing/http/schemas.js';
import { supportedLink } from '../jobs/commands.js';
import { LIMITS } from '../../limits.js';
import { createTickets } from './tickets.js';
import { createWatchedMedia } from './watchedMedia.js';
import { offerWithin, readWindowKey, translateWindow } from './windows.js';

const OFFER_WAIT_MS = 3000;
const LONGEST_WINDOW_SEC = TRANSLATION_WINDOW_SEC + 0.5;
const TICKET_SPARE_SEC = 60 * 60;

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
const FORM = fields(WINDOW);
const TICKET = { type: 'string', maxLength: 1000 };

function watchRoutes(app, { links, secret, ...context }) {
  const tickets = createTickets(secret);
  const watched = createWatchedMedia(links);
  const openings = allowance(app, {
    max: LIMITS.linksPerMinute,
    what: 'links',
    keyGenerator: request => request.userId,
  });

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
      await openings.take(request);
      const { url, title, durationSec } = await watched.open(link);
      return {
        url,
        title,
        durationSec,
        ticket: tickets.issue(url, durationSec + TICKET_SPARE_SEC),
      };
    },
  );

  app.get(
    '/watch/media',
    {
      schema: {
        ...NO_TOKEN,
        summary: "Relay a link's video, with Range",
        querystring: fields({ ticket: TICKET }),
      },
      exposeHeadRoute: false,
    },
    async ({ query, headers: { range } }, reply) => {
      const left = new AbortController();
      reply.raw.on('close', () => left.abort());
      const { status, headers, body } = await watched.use(
        tickets.redeem(query.ticket),
        media => media.read({ range, signal: left.signal }),
      );
      return reply
        .code(status)
        .headers({ ...headers, 'cache-control': 'private' })
        .send(body);
    },
  );

  app.post(
    '/watch/translate',
    {
      schema: {
        summary: "Translate a window of a link's sound",
        body: fields({ ...WINDOW, ticket: TICKET }),
      },
    },
    ({ userId, body: { refKey, target, ticket } }) => {
      const url = tickets.redeem(ticket);
      const startSec = readWindowKey(refKey).window * TRANSLATION_WINDOW_SEC;
      async function readWav() {
        const pcm = await watched.use(url, media =>
          media.samples({ startSec, durationSec: TRANSLATION_WINDOW_SEC }),
        );
        if (pcm.length === 0) {
          throw badAudio('The sound ends before that window.');
        }
        return encodeWav(pcm);
      }
      return translateWindow(context, {
        userId,
        refKey,
        target,
        content: url,
        readWav,
      });
    },
  );
}

export async function translationRoutes(app, context) {
  const { translation } = context.engines;

  app.get(
    '/translate/languages',
    {
      schema: {
        summary: 'The language pairs on offer; 202 while the models arrive',
      },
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
      if (durationSec > LONGEST_WINDOW_SEC) {
        throw badAudio(
          `A window lasts ${TRANSLATION_WINDOW_SEC} s, not ${durationSec.toFixed(1)}.`,
        );
      }
      const { refKey, target } = form;
      return translateWindow(context, {
        userId: request.userId,
        refKey,
        target,
        content: wav,
        readWav: () => wav,
      });
    },
  );

  watchRoutes(app, context);
}
