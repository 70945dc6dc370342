const WALL_COLORS = ['#A8C3BC', '#C9D6E3', '#E3D5C0', '#B9C7A8', '#C7BDD6', '#D9C5BF'];
const SHIRT_COLORS = ['#0E7490', '#1D4ED8', '#15803D', '#7C3AED', '#B45309'];
const HAIR_COLORS = ['#27272A', '#27272A', '#3F2E25', '#6B7280'];

const PORTRAIT_SIZE = 480;

function hashName(name: string): number {
  return [...name].reduce((hash, character) => (hash * 31 + (character.codePointAt(0) ?? 0)) % 65_521, 7);
}

function wrapInSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PORTRAIT_SIZE}" height="${PORTRAIT_SIZE}" viewBox="0 0 300 300">${content}</svg>`;
}

function drawRoom(hash: number): string {
  return `
    <rect width="300" height="300" fill="${WALL_COLORS[hash % WALL_COLORS.length]}"/>
    <rect x="${hash % 3 === 0 ? 30 : 188}" y="28" width="82" height="104" rx="4" fill="#FFFFFF" opacity="0.35"/>`;
}

function drawDoctor(hash: number): string {
  const hairColor = HAIR_COLORS[hash % HAIR_COLORS.length];
  const hairHeight = hash % 7 < 3 ? 104 : 66;
  return `
    <rect x="109" y="74" width="82" height="${hairHeight}" rx="38" fill="${hairColor}"/>
    <path d="M58 300C58 232 86 202 128 196H172C214 202 242 232 242 300Z" fill="#F8FAFC"/>
    <path d="M126 196H174L150 268Z" fill="${SHIRT_COLORS[hash % SHIRT_COLORS.length]}"/>
    <path d="M126 196L115 226L141 262M174 196L185 226L159 262" fill="none" stroke="#CBD5E1" stroke-width="2.5"/>
    <path d="M136 164H164V198L150 214L136 198Z" fill="#DDAE88"/>
    <ellipse cx="150" cy="132" rx="35" ry="43" fill="#EFC5A2"/>
    <path d="M113 116C112 72 188 72 187 122C184 112 179 106 172 103C156 113 134 115 113 116Z" fill="${hairColor}"/>`;
}

/** A drawn doctor in a room, as SVG. The same name always gives the same drawing. */
export function drawPortrait(name: string): string {
  const hash = hashName(name);
  return wrapInSvg(drawRoom(hash) + drawDoctor(hash));
}

/** The doctor of `drawPortrait`, without the room. */
export function drawSilhouette(name: string): string {
  return wrapInSvg(drawDoctor(hashName(name)));
}
