import {useEffect, useEffectEvent} from 'react';

/**
 * A picture as a background. A list stutters over expo-image, which measures the
 * page at each render, and over an <img>, whose round corners need a mask.
 */
const Image = ({source, onError, style}) => {
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    const probe = document.createElement('img');
    probe.onerror = () => reportError();
    probe.src = source;
    return () => {
      probe.onerror = null;
    };
  }, [source]);
  return (
    <div
      style={{
        ...style,
        flexShrink: 0,
        backgroundImage: `url("${source}")`,
        backgroundSize: 'cover',
      }}
    />
  );
};

export default Image;
