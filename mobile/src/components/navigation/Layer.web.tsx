import type { ReactNode } from 'react';

interface LayerProps {
  inFront: boolean;
  /** Painted although it is covered, so that uncovering it costs almost nothing. */
  drawn?: boolean;
  /** Keeps the keyboard out of a layer that is drawn. */
  inert?: boolean;
  children: ReactNode;
}

/** A screen that keeps its layout and its scroll position while another covers it. */
export function Layer({ inFront, drawn, inert, children }: LayerProps) {
  return (
    <div
      aria-hidden={!inFront}
      style={{
        position: 'absolute',
        inset: 0,
        zIndex: inFront ? 1 : 0,
        display: 'flex',
        flexDirection: 'column',
        contain: 'strict',
        contentVisibility: inFront || drawn ? 'visible' : 'hidden',
      }}
    >
      {/* Inside, so that the layer itself still keeps taps from those beneath it. */}
      <div inert={inert} style={{ display: 'contents' }}>
        {children}
      </div>
    </div>
  );
}
