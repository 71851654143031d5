import type { ComponentType, ReactElement } from 'react';

const artworkByPath = import.meta.glob<ComponentType>(
  '../../assets/artwork/*.svg',
  { eager: true, import: 'default' },
);

/**
 * Chromium resolves `url(#id)` to the document's first match, and paints nothing
 * if that match is in a hidden screen. These copies come first and are never hidden.
 */
export function ArtworkDefinitions(): ReactElement {
  return (
    <div aria-hidden className="artwork-definitions">
      {Object.entries(artworkByPath).map(([path, Artwork]) => (
        <Artwork key={path} />
      ))}
    </div>
  );
}
