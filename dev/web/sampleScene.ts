/** What the fake camera sees: a trail through hills at sunrise. */
export const SAMPLE_SCENE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 90 120">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#6FB7DC" />
    <stop offset="0.55" stop-color="#FFE2B8" />
  </linearGradient>
  <rect width="90" height="120" fill="url(#sky)" />
  <circle cx="62" cy="47" r="8" fill="#FFF6DC" />
  <path d="M0 58 L18 42 L33 54 L46 46 L68 60 L90 48 V120 H0Z" fill="#7C9FB0" />
  <path d="M0 68 Q24 55 48 66 T90 62 V120 H0Z" fill="#4E8B6F" />
  <path d="M0 82 Q30 68 56 78 T90 76 V120 H0Z" fill="#2F6B4F" />
  <path d="M47 75 Q62 84 44 94 T22 120 H58 Q48 106 60 95 T50 76Z" fill="#E4CDA1" />
  <path d="M12 70 L20 96 H4Z M78 72 L85 94 H71Z" fill="#1C4A38" />
</svg>`;
