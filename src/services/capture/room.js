import { Failure } from '../../../core/failures';
import { freeBytes } from '../device/files';

// Enough for the database and for closing what is open.
const RESERVE_BYTES = 20e6;

export async function assertRoomFor(bytes) {
  const shortBytes = bytes + RESERVE_BYTES - (await freeBytes());
  if (shortBytes > 0) {
    throw new Failure('no_room_for_audio', undefined, {
      details: { megabytes: Math.ceil(shortBytes / 1e6) },
    });
  }
}
