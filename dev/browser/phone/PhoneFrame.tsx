import type { ReactElement } from 'react';
import './phone.css';

/** Loads the preview in a phone-sized iframe, so that its window dimensions are a phone's. */
export function PhoneFrame(): ReactElement {
  return (
    <main className="phone-backdrop">
      <iframe
        className="phone-frame"
        title="SafarSouq"
        src={`/index.html${window.location.hash}`}
      />
    </main>
  );
}
