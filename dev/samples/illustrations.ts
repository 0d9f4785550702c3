export const ILLUSTRATION_SIZE = { width: 1600, height: 1200 };

const DEFINITIONS = `<defs>
  <filter id="organic" x="-30%" y="-60%" width="160%" height="220%">
    <feTurbulence baseFrequency=".012" numOctaves="3" seed="4"/>
    <feDisplacementMap in="SourceGraphic" scale="55"/><feGaussianBlur stdDeviation="1.5"/>
  </filter>
  <filter id="soft" x="-50%" y="-90%" width="200%" height="280%"><feGaussianBlur stdDeviation="9"/></filter>
  <radialGradient id="vignette" r=".75"><stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".3"/></radialGradient>
</defs>`;

function repeatShape(count: number, renderShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => renderShape(index)).join("");
}

const KITCHEN = `<rect width="800" height="600" fill="#e4ded2"/>
  ${repeatShape(30, (i) => `<rect x="${(i % 10) * 80}" y="${Math.floor(i / 10) * 44}" width="78" height="42" fill="#f6f3ec"/>`)}
  <rect y="400" width="800" height="200" fill="#bb9463"/>
  ${repeatShape(13, (i) => `<path d="M${i * 70 - 20} 400L${i * 120 - 320} 600" stroke="#96703f" stroke-width="2"/>`)}
  <rect y="150" width="800" height="256" fill="#2d3833"/><rect y="132" width="800" height="20" fill="#3b3a38"/>
  <path d="M400 132V72q0-26 28-26t28 30" fill="none" stroke="#9ba2a6" stroke-width="10"/>
  ${[4, 146, 516, 658].map((x) => `<rect x="${x}" y="156" width="138" height="222" fill="#7d988a"/><rect x="${x + 44}" y="176" width="50" height="6" rx="3" fill="#e3e1da"/>`).join("")}
  <rect x="330" y="152" width="140" height="50" rx="14" fill="#858c90"/>
  <path d="M400 200v66q0 28 26 28t26-28v-16h60" fill="none" stroke="#e6e4de" stroke-width="18"/>
  <path d="M330 200v178" stroke="#bb7440" stroke-width="10"/><rect x="320" y="270" width="20" height="26" fill="#d1ac52"/>
  ${repeatShape(6, (i) => `<path d="M338 292q${14 + i * 8} ${4 - i * 3} ${20 + i * 13} 130" fill="none" stroke="#c9e7f5" stroke-width="2.5" stroke-dasharray="${12 + i} 7"/>`)}
  <ellipse cx="390" cy="465" rx="290" ry="66" fill="#5d4426" opacity=".5" filter="url(#organic)"/>
  <ellipse cx="385" cy="452" rx="220" ry="46" fill="#bcdcec" opacity=".65" filter="url(#organic)"/>`;

const CEILING = `<rect width="800" height="600" fill="#f2efe8"/>
  <path d="M0 470L520 390V600H0z" fill="#d5d9d4"/><path d="M520 390L800 480V600H520z" fill="#c2c7c2"/>
  ${repeatShape(4, (i) => `<ellipse cx="${390 + i * 12}" cy="${200 + i * 10}" rx="${250 - i * 58}" ry="${140 - i * 32}" fill="#c79d55" fill-opacity=".22" stroke="#94682a" stroke-opacity=".5" stroke-width="4" filter="url(#organic)"/>`)}
  <path d="M330 215l52 22 30-8 44 34 38 6 24 120" fill="none" stroke="#5f4722" stroke-width="2"/>
  ${repeatShape(4, (i) => `<path d="M${460 + i * 18} 400v${70 + ((i * 53) % 110)}" stroke="#a8894f" stroke-width="6" stroke-linecap="round" opacity=".4"/>`)}`;

const CAR = `<rect width="800" height="600" fill="#d3dee5"/>
  <rect x="-60" y="170" width="920" height="230" fill="#5f7c57" filter="url(#organic)"/>
  <rect y="340" width="800" height="260" fill="#74767a"/><path d="M0 548H800" stroke="#e9e7df" stroke-width="8"/>
  <ellipse cx="400" cy="470" rx="350" ry="20" opacity=".55" filter="url(#soft)"/>
  <path d="M60 432v-78q4-36 60-44l110-14 86-84q18-14 50-14h190q36 0 60 24l74 76q50 12 50 62v72z" fill="#2f5c94"/>
  <path d="M262 296l70-70q10-10 32-10h72v80zM452 216h100q28 0 46 18l56 62H452z" fill="#1d2a35"/>
  <path d="M244 304v120M444 304v120M400 326h28M590 326h28" stroke="#17324f" stroke-width="4"/>
  <path d="M62 352q6-24 54-30l-8 32z" fill="#f4f1dc"/><path d="M712 316q24 12 27 40h-30z" fill="#bf2b25"/>
  <ellipse cx="344" cy="372" rx="66" ry="26" fill="#0e2138" filter="url(#soft)"/>
  <ellipse cx="356" cy="392" rx="46" ry="8" fill="#9fc1e8" filter="url(#soft)"/>
  ${repeatShape(5, (i) => `<path d="M${270 + i * 9} ${356 + i * 7}q70 ${12 - i * 2} ${210 - i * 26} -4" fill="none" stroke="#e8edf2" stroke-width="1.3" stroke-dasharray="${40 + i * 9} 5"/>`)}
  ${[170, 620].map((x) => `<circle cx="${x}" cy="424" r="56" fill="#1a1a1c"/><circle cx="${x}" cy="424" r="24" fill="#8c9195" stroke="#c6cacd" stroke-width="18" stroke-dasharray="20 10"/>`).join("")}`;

const ROOF = `<rect width="800" height="600" fill="#aab6c0"/><rect x="590" y="40" width="90" height="130" fill="#7d4a38"/>
  ${repeatShape(135, (i) => `<rect x="${(i % 15) * 58 - (Math.floor(i / 15) % 2) * 29}" y="${560 - Math.floor(i / 15) * 52}" width="57" height="66" rx="12" fill="hsl(14 48% ${40 + ((i * 7) % 9)}%)" stroke="#5a2b1c"/>`)}
  <path d="M261 262h174v52h29v52h-29v52H319v-52h-87v-52h29z" fill="#25211e"/>
  <path d="M261 290h174M232 342h232M319 394h116" stroke="#c8a56c" stroke-width="12"/>
  <rect x="480" y="400" width="57" height="66" rx="12" fill="#bb6847" stroke="#3d1d12" stroke-width="3" transform="rotate(32 508 433)"/>`;

function renderSvg(scene: string, viewBox = "0 0 800 600"): string {
  const { width, height } = ILLUSTRATION_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">
    ${DEFINITIONS}${scene}<rect width="800" height="600" fill="url(#vignette)"/></svg>`;
}

/** SVG markup by the file name that the sample claims use. */
export const illustrations: Record<string, string> = {
  "kitchen.jpg": renderSvg(KITCHEN),
  "pipe.jpg": renderSvg(KITCHEN, "240 150 320 240"),
  "floor.jpg": renderSvg(KITCHEN, "60 330 360 270"),
  "ceiling.jpg": renderSvg(CEILING),
  "car.jpg": renderSvg(CAR),
  "door.jpg": renderSvg(CAR, "220 250 300 225"),
  "roof.jpg": renderSvg(ROOF),
};
