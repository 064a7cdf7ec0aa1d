import { useEffect, useState } from 'react';
import { openMedia } from '../services/device/files';
import { inBackground } from '../services/runner';
import { workspace } from '../services/workspace';

/** A stored file's address for `MediaView`; null until it is ready. */
export function useMediaUri(relativePath) {
  const [opened, setOpened] = useState(null);
  useEffect(() => {
    if (!relativePath) {
      return;
    }
    const opening = openMedia(workspace().path(relativePath));
    inBackground(async () =>
      setOpened({ relativePath, uri: (await opening).uri }),
    );
    return () => {
      setOpened(null);
      Promise.allSettled([opening]).then(([{ value }]) => value?.release());
    };
  }, [relativePath]);
  return opened && opened.relativePath === relativePath ? opened.uri : null;
}
