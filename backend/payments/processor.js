import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createTestProcessor } from './testProcessor.js';

const METHODS = ['open', 'outcome', 'refund'];

/** The processor that CARD_PROCESSOR names, or null. docs/card-processor.md has the interface. */
export async function loadProcessor(store) {
  const setting = store.settings.cardProcessor;
  if (!setting) return null;
  if (setting === 'test') return createTestProcessor(store);

  let processor;
  try {
    const { default: create } = await import(pathToFileURL(resolve(setting)).href);
    processor = await create({ createTestProcessor: () => createTestProcessor(store) });
  } catch (cause) {
    throw new Error(`CARD_PROCESSOR: cannot load ${setting}: ${cause.message}`, { cause });
  }
  if (!processor?.name || METHODS.some((method) => typeof processor[method] !== 'function')) {
    throw new Error(
      `CARD_PROCESSOR: ${setting} must provide name, ${METHODS.join(', ')}. See docs/card-processor.md.`,
    );
  }
  return processor;
}

/** The processor that made a charge, or null if it is no longer connected. The test one always is. */
export function processorNamed(store, name) {
  if (name === store.processor?.name) return store.processor;
  return name === 'test' ? createTestProcessor(store) : null;
}

/** The test processor has no site of its own, so this server shows its page. */
export const usesTestForm = (processor) => Boolean(processor?.isTest && processor.simulate);
