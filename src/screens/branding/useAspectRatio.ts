import {useEffect, useState} from 'react';
import {Image} from 'react-native';

/** Returns width / height of the image at `url`, and 1 until it has loaded or if it fails to. */
export const useAspectRatio = (url: string | null): number => {
  const [aspectRatio, setAspectRatio] = useState(1);

  useEffect(() => {
    if (url) {
      Image.getSize(
        url,
        (width, height) => setAspectRatio(width / height),
        () => setAspectRatio(1),
      );
    }
  }, [url]);

  return aspectRatio;
};
