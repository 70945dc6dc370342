import { createCanvas } from '@napi-rs/canvas';
import { expect, it, vi } from 'vitest';
import { drawLabel } from './drawLabel';

const STYLE = { fontSize: 18, maxWidth: 228, fillColor: 'black' };

function listDrawnLines(name) {
  const fillText = vi.spyOn(Object.getPrototypeOf(createCanvas(1, 1).getContext('2d')), 'fillText');
  drawLabel(name, STYLE);
  const lines = fillText.mock.calls.map(([line]) => line);
  fillText.mockRestore();
  return lines;
}

it.each(["O'Neil: 100%, 王", '%{pts} [a];\\n <b>&'])('draws %s as typed', (name) => {
  expect(listDrawnLines(name)).toEqual([name]);
});

it('has a distinct glyph for each Chinese character', () => {
  const images = ['王', '玉', '喆', '\u{10FFFD}'].map((character) => drawLabel(character, STYLE).toDataURL());

  expect(new Set(images).size).toBe(4);
});

it('wraps a long name without losing a character', () => {
  const name = '克孜勒苏柯尔克孜自治州人民医院神经内科主任医师阿卜杜热合曼·买提';

  const lines = listDrawnLines(name);

  expect(lines).toHaveLength(3);
  expect(lines.join('')).toBe(name);
});
