import type { LocationProvider } from "../../../platform/location/location-services";
import { watchFixes } from "../watch-fixes";

jest.useFakeTimers();

function createProvider() {
  const unsubscribe = jest.fn();
  const watchPosition = jest.fn().mockResolvedValue(unsubscribe);
  return { provider: { watchPosition } as unknown as LocationProvider, watchPosition, unsubscribe };
}

test("removes a watch that finishes starting after the stop", async () => {
  const { provider, unsubscribe } = createProvider();
  const stopWatching = watchFixes(provider, jest.fn());

  stopWatching();
  await jest.runAllTimersAsync();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test("replaces a watch that ends with an error", async () => {
  const { provider, watchPosition, unsubscribe } = createProvider();
  watchFixes(provider, jest.fn());
  const reportError = watchPosition.mock.lastCall[1];

  reportError();
  await jest.runAllTimersAsync();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
  expect(watchPosition).toHaveBeenCalledTimes(2);
});

test("retries a watch that fails to start", async () => {
  const { provider, watchPosition } = createProvider();
  watchPosition.mockRejectedValueOnce(new Error("Location unavailable"));

  watchFixes(provider, jest.fn());
  await jest.runAllTimersAsync();

  expect(watchPosition).toHaveBeenCalledTimes(2);
});

test("does not retry after the stop", async () => {
  const { provider, watchPosition } = createProvider();
  watchPosition.mockRejectedValueOnce(new Error("Location unavailable"));
  const stopWatching = watchFixes(provider, jest.fn());

  stopWatching();
  await jest.runAllTimersAsync();

  expect(watchPosition).toHaveBeenCalledTimes(1);
});
