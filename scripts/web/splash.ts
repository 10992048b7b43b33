import { LOGO } from '../../mobile/src/theme/logo';
import { darkPalette, lightPalette } from '../../mobile/src/theme/palettes';

/** What the page shows until the app's code has arrived, as a phone shows its splash screen. */
export const SPLASH = `
<style>
  #splash { flex: 1; display: grid; place-content: center; place-items: center; gap: 16px;
    font: 600 16px system-ui, sans-serif; background: ${lightPalette.page}; color: ${lightPalette.muted} }
  @media (prefers-color-scheme: dark) { #splash { background: ${darkPalette.page}; color: ${darkPalette.muted} } }
  @media (prefers-reduced-motion: no-preference) { #splash svg { animation: beat 0.9s infinite alternate } }
  @keyframes beat { to { scale: 0.92 } }
</style>
<div id="splash" role="status">
  <svg aria-hidden="true" width="112" height="112" viewBox="0 0 48 48">
    <path d="${LOGO.heart}" fill="${lightPalette.solid}"/>
    <path d="${LOGO.pulse}" fill="none" stroke="${lightPalette.onSolid}" stroke-width="${LOGO.pulseWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>
  Loading Health Tracker…
</div>`;
