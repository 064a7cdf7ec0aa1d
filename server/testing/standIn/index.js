/**
 * The stand-in: the real server on an in-memory database, with scripted engines
 * and fault switches. No setting turns the real server into it.
 *
 *   const standIn = await startStandIn({port?, webDir?, segmentMs?, limits?});
 *
 *   url                       where it listens
 *   grant(email, credits)     every new account starts at 0
 *   settle(email, status)     marks their newest purchase paid, failed or refunded
 *   audit()                   the ledger's broken rules; [] when all is well
 *   requests                  `{route, url}` of each request so far
 *   heard                     each request that the recogniser was given
 *   engines                   the scripted twins; each scriptedX.js lists its own faults
 *   operatorToken, close()
 *
 * `segmentMs` (20) is how long a segment takes. `limits` overrides ../limits.js:
 * `{retryDelaysSec: [0.1, 0.1, 0.1]}` spares a test the 40 seconds of retries, and
 * `{turnsPerJob: 4}` lets one job use all of the recogniser's `slots` (4).
 *
 * Faults of the network. A route is written 'POST /jobs/:id/retry'. The options
 * are `times` (1), `skip` (0), and `when(body)`, which is given the request's
 * JSON or, for dropResponse, the reply's.
 *
 *   faults.delay(route, ms, options)
 *   faults.refuse(route, status, options)   402, 404, 5xx…, before any charge; also takes `code`
 *   faults.dropResponse(route, options)     the work is done and charged, and the reply cut off
 *   faults.stallStreams(on = true)          streams stay open and silent; those opened after `false` work
 *   faults.cutStreams()                     open streams are reset
 *   await faults.expireTokens(email?)       tokens issued so far get 401
 *
 * Faults of the engines:
 *
 *   faults.failSegment(index, times)        4 times uses up the automatic retries
 *   faults.holdSegments(from = 0, to?)      those segments wait; call again to move the line
 *   faults.releaseSegments()
 *   faults.peopleFound(count)               how many speakers regrouping finds unaided (2)
 *   faults.recognitionDown(on = true)       503 before any charge
 *   faults.link(videoId, {title?, channel?, terms?, durationSec?, cutAtSec?, error?: [status, code, message]})
 *                                           with `file`, an MP4, it can also be watched
 *   faults.reset()                          ends every fault, and empties `requests` and `heard`
 *
 * Any supported link is a 12-minute video titled 煲湯入門 EP2 🍲, except for
 * `videoOfLength(seconds)` and `videoUrl(id)` with these ids: privateVid0,
 * removedVid0, botCheck000, rateLimited, platformOff, liveStream0, tooLongVid0,
 * noAudioVid0, and cutShort000 (120 s, cut off at 61 s). `faults.link(id, {})`
 * mends one. Segments finish in order, and two speakers take turns in them:
 * `scriptedSegment(index)` gives the text. A segment's first sentence comes as a
 * draft, also while it is held.
 */
import { randomUUID } from 'node:crypto';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { signUp, userIdOf } from '../../features/accounts/accounts.js';
import { newToken } from '../../features/accounts/passwords.js';
import { audit } from '../../features/credits/audit.js';
import {
  listAllPurchases,
  settlePurchase,
} from '../../features/credits/purchases.js';
import { createLog } from '../../plumbing/log.js';
import { grantCredits } from '../../features/operator/routes.js';
import { startServer } from '../../server.js';
import { readSettings } from '../../settings.js';
import { remove } from '../../plumbing/storage/files.js';
import { createScriptedEngines } from './engines.js';
import { createHttpFaults } from './httpFaults.js';
import { openMemoryDatabase } from './memoryDatabase.js';
import { createScriptedLinks } from './scriptedLinks.js';

export { videoOfLength, videoUrl } from './scriptedLinks.js';
export { scriptedSegment } from './scriptedRecognition.js';

// A held link must not take every slot, nor sign-ups be slow or rationed.
export const TEST_LIMITS = {
  turnsPerJob: 1,
  passwordChecksPerMinute: 10_000,
  refusalsPerMinute: 10_000,
  listsPerMinute: 10_000,
  passwordCost: { N: 16, r: 1, p: 1 },
};

async function expireTokens(db, email) {
  const userId = email && (await userIdOf(db, email));
  await db
    .updateTable('sessions')
    .set({ expiresAt: new Date(0) })
    .$if(Boolean(userId), query => query.where('userId', '=', userId))
    .execute();
}

// `database`, `log` and `real` ({links, recognition}) are for the server's own tests.
export async function startStandIn({
  port = 0,
  webDir,
  segmentMs = 20,
  slots = 4,
  limits,
  database,
  real: { links: realLinks, ...realEngines } = {},
  log = createLog('error'),
} = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'cantonese-stand-in-'));
  const operatorToken = newToken();
  const engines = createScriptedEngines({ segmentMs, slots });
  const links = createScriptedLinks();
  const http = createHttpFaults();
  const parts = [http, links, ...Object.values(engines)];
  const { url, context, close } = await startServer({
    settings: readSettings({
      PORT: String(port),
      DATA_DIR: dataDir,
      WEB_DIR: webDir ?? path.join(dataDir, 'no-app'),
      OPERATOR_TOKEN: operatorToken,
    }),
    log,
    database: database ?? (await openMemoryDatabase()),
    engines: { ...engines, ...realEngines },
    links: realLinks ?? links,
    limits: { ...TEST_LIMITS, ...limits },
    extend: http.extend,
  });
  // Takes the free pack that a server's first account gets.
  await signUp(context, { email: 'owner@stand-in.test', password: newToken() });

  return {
    url,
    context,
    engines,
    operatorToken,
    requests: http.requests,
    heard: engines.recognition.heard,
    faults: {
      ...Object.assign({}, ...parts.map(part => part.faults)),
      expireTokens: email => expireTokens(context.db, email),
      reset: () => parts.forEach(part => part.reset?.()),
    },
    grant: (email, credits) =>
      grantCredits(context, {
        email,
        credits,
        refKey: `grant:${randomUUID()}`,
      }),
    async settle(email, status) {
      const purchases = await listAllPurchases(context.db);
      const { serial } = purchases.findLast(row => row.email === email);
      return settlePurchase(context, serial, status);
    },
    audit: () => audit(context),
    async close() {
      await close();
      await remove(dataDir);
    },
  };
}
