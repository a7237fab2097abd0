import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { SCREEN_SIZES } from './screenSizes';

const VERTICAL_MARGIN_PX = 52;

/** Runs the app in an iframe, so that its window dimensions and modals are those of the phone. */
export function PhoneFrame({ size, onLaunch }) {
  const iframeRef = useRef(null);
  const scale = Math.min(1, (useWindowDimensions().height - VERTICAL_MARGIN_PX) / size.height);

  useEffect(() => {
    const iframe = iframeRef.current;
    const handleLaunch = (event) => onLaunch(event.detail);
    iframe.addEventListener('applaunch', handleLaunch);
    return () => iframe.removeEventListener('applaunch', handleLaunch);
  }, [onLaunch]);

  return (
    <div
      className={size === SCREEN_SIZES.small ? 'preview-phone has-square-screen' : 'preview-phone'}
      style={{ width: size.width * scale, height: size.height * scale }}
    >
      <iframe
        ref={iframeRef}
        title="Paceflock"
        src={window.location.href}
        style={{ ...size, transform: `scale(${scale})` }}
      />
    </div>
  );
}
