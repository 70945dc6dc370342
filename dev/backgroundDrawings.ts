// Each drawing is a square of 1000 units. A phone shows its middle 560, as a column or as a row.

function drawGradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

function drawSky(colors: string[]): string {
  return `${drawGradient('sky', colors)}<rect width="1000" height="1000" fill="url(#sky)"/>`;
}

/** A ridge around the height `top` that fades from its first colour into the last. */
function drawRidge(top: number, amplitude: number, colors: string[], bottom: number = 1000): string {
  const points = Array.from({ length: 201 }, (_, index) => {
    const x = index * 5;
    const wave = Math.sin(x / 120 + top) + Math.sin(x / 53 + top * 2) * 0.4 + Math.sin(x / 21 + top) * 0.08;
    return `${x},${(top + wave * amplitude).toFixed(1)}`;
  });
  return `${drawGradient(`ridge${top}`, colors)}
    <polygon points="0,${bottom} ${points.join(' ')} 1000,${bottom}" fill="url(#ridge${top})"/>`;
}

function drawBlossom(x: number, y: number, scale: number): string {
  const petals = [0, 72, 144, 216, 288].map(
    (angle) => `<ellipse cy="-13" rx="10" ry="12" transform="rotate(${angle + x})"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="#FFF7F8" stroke="#F6C1CC" stroke-width="1.5">
    ${petals.join('')}<circle r="5" fill="#EE9AAE"/></g>`;
}

function drawBranch(transform: string): string {
  const blossoms = Array.from({ length: 11 }, (_, index) =>
    drawBlossom(40 + index * 42, index * 7 + (index % 2 === 0 ? -6 : 34), 1.15 - (index % 3) * 0.22),
  );
  return `<g transform="${transform}"><path d="M0 0Q240 50 480 78Q240 60 0 16Z" fill="#7C5E4F"/>${blossoms.join('')}</g>`;
}

function drawPlant(transform: string): string {
  const leaves = [-62, -38, -14, 12, 36, 60].map(
    (angle, index) =>
      `<path d="M0 0Q-30-70 0-150Q30-70 0 0Z" fill="${index % 2 === 0 ? '#5B9A72' : '#7DB58E'}" transform="rotate(${angle})"/>`,
  );
  return `<g transform="${transform}">${leaves.join('')}<path d="M-42-8H42L32 70H-32Z" fill="#FDFCFA"/></g>`;
}

function drawBooks(left: number, bottom: number): string {
  const books = ['#7FA6A0', '#D9B98C', '#5F7F95', '#FDFCFA', '#A9BFA0'].map((color, index) => {
    const height = 96 - (index % 3) * 11;
    return `<rect x="${left + index * 24}" y="${bottom - height}" width="21" height="${height}" rx="3" fill="${color}"/>`;
  });
  return books.join('');
}

export const BACKGROUND_DRAWINGS = {
  office: `${drawSky(['#F1EEE7', '#E2DDD2'])}
    ${drawGradient('window', ['#BFE0F0', '#E9F5EA'])}
    <rect x="50" y="130" width="330" height="460" rx="6" fill="url(#window)"/>
    <path d="M50 520Q130 440 215 500T380 470V590H50Z" fill="#BCDCC3"/>
    <path d="M50 130H380V590H50ZM215 130V590M50 300H380" fill="none" stroke="#FFFFFF" stroke-width="14"/>
    <rect y="740" width="1000" height="260" fill="#B9CFC5"/>
    <rect y="728" width="1000" height="16" fill="#D2B48C"/>
    <path d="M600 350H950M600 530H950" stroke="#D2B48C" stroke-width="14" stroke-linecap="round"/>
    ${drawBooks(630, 343)}${drawBooks(810, 523)}
    ${drawPlant('translate(865 308) scale(0.5)')}${drawPlant('translate(130 658)')}
    <rect x="650" y="437" width="100" height="82" rx="3" fill="#FDFCFA" stroke="#B89B72" stroke-width="8"/>`,
  lake: `${drawSky(['#8EC5E8', '#EAF6FA', '#EAF6FA'])}
    ${drawRidge(390, 52, ['#9DBFDA', '#E1EFF6'], 680)}
    ${drawRidge(481, 46, ['#6C9FBF', '#CFE5EE'], 680)}
    ${drawRidge(585, 32, ['#3F7D96', '#9CC7D5'], 680)}
    ${drawRidge(670, 0, ['#BFE0EA', '#2F86A6'])}
    <path d="M90 720H300M620 745H900M200 810H420M560 880H760" stroke="#FFFFFF" stroke-width="4" stroke-linecap="round" opacity="0.35"/>`,
  grove: `${drawSky(['#CFEBDD', '#F7FBEA', '#F7FBEA'])}
    ${drawRidge(600, 26, ['#BFE0B4', '#EAF5D8'])}
    ${drawRidge(702, 24, ['#93C993', '#CFE8B8'])}
    ${drawRidge(830, 20, ['#5FA673', '#3F8A5C'])}
    ${drawBranch('translate(-20 330) rotate(-28)')}
    ${drawBranch('translate(1020 280) scale(-1 1) rotate(-30)')}
    ${drawBranch('translate(1020 360) scale(-0.62 0.62)')}`,
  dawn: `${drawSky(['#C5C8EC', '#FBD9C8', '#FFF0D2', '#FFF0D2'])}
    <circle cx="700" cy="400" r="130" fill="#FFF7E4" opacity="0.4"/>
    <circle cx="700" cy="400" r="72" fill="#FFFBF0"/>
    ${drawRidge(540, 36, ['#E8BDBE', '#FCE8D6'])}
    ${drawRidge(661, 38, ['#BB9FBE', '#F0CFC8'])}
    ${drawRidge(800, 34, ['#837CA8', '#A995B8'])}`,
  mint: `${drawSky(['#2F9464', '#0F3D24'])}
    <g fill="#BBF7D0" opacity="0.16"><circle cx="860" cy="190" r="330"/><circle cx="90" cy="820" r="300"/></g>
    <g fill="#BBF7D0" opacity="0.12"><circle cx="860" cy="190" r="210"/><circle cx="90" cy="820" r="180"/></g>`,
};
