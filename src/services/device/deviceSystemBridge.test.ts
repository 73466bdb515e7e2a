import { createDeviceSystemBridge } from './deviceSystemBridge';

it('runs a task that is already due before yieldToEventLoop resolves', async () => {
  const dueTask = jest.fn();
  setTimeout(dueTask, 0);
  await createDeviceSystemBridge().yieldToEventLoop();
  expect(dueTask).toHaveBeenCalled();
});
