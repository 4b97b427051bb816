import { expect, onTestFinished, test, vi } from 'vitest';
import { Renderer } from '../../backend/media/Renderer';
import { RenderQueue } from '../../backend/media/RenderQueue';
import { startTestBackend } from '../support/startTestBackend';

test('renderers that waited for an upload are stopped when it fails', async () => {
  const backend = await startTestBackend();
  const queue = new RenderQueue(backend.services);
  onTestFinished(() => queue.close().then(backend.close));
  const stop = vi.spyOn(Renderer.prototype, 'stop');

  const upload = queue.renderAfter(() => Promise.reject(new Error('Dropped')));
  await expect(upload).rejects.toThrow('Dropped');
  await vi.waitFor(() => expect(stop).toHaveResolved(), { timeout: 30_000 });
});
