import type { Locator } from 'playwright-core';

import type { LockKind } from '../../src/domain/computer';
import type { PreviewSession } from './previewSession';

export interface FlowContext extends PreviewSession {
  /** Waits for `expectedText`, so that a screenshot cannot show another state than its name says. */
  captureScreen(name: string, expectedText: string): Promise<void>;
}

/** A walk through the app, from a fresh installation, that captures states on its way. */
export type Flow = (context: FlowContext) => Promise<void>;

export const LAB = { id: 'lab-104', name: 'Computer Lab 104' };
export const LONG_PRESS = { delay: 700 };

export function getTile({ page }: FlowContext, name: string): Locator {
  return page.getByRole('checkbox', { name });
}

export function getToggle({ page, t }: FlowContext, lock: LockKind): Locator {
  return page.getByRole('switch', { name: t(`locks.${lock}.name`) });
}

export async function openRoom(context: FlowContext, name = LAB.name): Promise<void> {
  await context.signIn();
  await context.pressButton(name);
  await context.page.getByRole('checkbox').first().waitFor();
}
