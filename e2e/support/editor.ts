import { expect } from '@playwright/test';
import { applyDraft, EMPTY_DRAFT } from '@/domain/masks/draft';
import type { Rect } from '@/domain/masks/rect';
import type { App } from './app';
import { pointIn } from './touch';

/** Works the mask editor, in fractions of the picture as it is shown. */
export const driveEditor = (app: App) => {
  const canvas = app.page.getByTestId('mask-canvas');
  const at = (x: number, y: number) => pointIn(canvas, x, y);
  const drag = async (x0: number, y0: number, x1: number, y1: number) =>
    app.touch.drag(await at(x0, y0), await at(x1, y1));
  return {
    canvas,
    at,
    drag,
    draw: ({ x, y, w, h }: Rect) => drag(x, y, x + w, y + h),
    /** Along the middle of a label, starting late and stopping early. */
    swipe: ({ x, y, w, h }: Rect) =>
      drag(x + 0.2 * w, y + 0.55 * h, x + 0.8 * w, y + 0.55 * h),
    tapOn: async ({ x, y, w, h }: Rect) =>
      app.touch.tap(await at(x + w / 2, y + h / 2)),
    choose: async (tool: string) => {
      await app.tap('More tools');
      await app.tap(tool);
    },
    expectCount: (count: number) =>
      expect(app.button('Save')).toHaveText(
        count === 0 ? 'Save' : new RegExp(`^Save ${count} question`),
      ),
    /** The stored draft of the one image that has one, with nothing saved. */
    drafted: async () => {
      const [row] = await app.rows('SELECT changes FROM drafts');
      const bare = { masks: [], covers: [], crop: null, rotation: 0 };
      return applyDraft(bare, row ? JSON.parse(row.changes) : EMPTY_DRAFT);
    },
  };
};
