/** `links.emitUrl(url)` simulates the system handing a URL to the app. */
export function createTestLinkServices() {
  const observers = new Set();
  return {
    links: {
      getInviteUrl: (code) => `https://strumcue.test/join/${code}`,
      observeUrls(onUrl) {
        observers.add(onUrl);
        return () => observers.delete(onUrl);
      },
      shareText: jest.fn(),
      emitUrl: (url) => observers.forEach((onUrl) => onUrl(url)),
    },
  };
}
