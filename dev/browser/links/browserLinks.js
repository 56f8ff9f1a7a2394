/** The links service for a browser: the page's address stands in for a URL that opens the app. */
export const browserLinks = {
  getInviteUrl: (code) => `${window.location.origin}/join/${code}`,

  observeUrls(onUrl) {
    function reportAddress() {
      const { href, pathname } = window.location;
      if (pathname === '/') return;
      // A reload stands in for a restart, which does not repeat the URL.
      window.history.replaceState(null, '', '/');
      onUrl(href);
    }
    reportAddress();
    window.addEventListener('popstate', reportAddress);
    return () => window.removeEventListener('popstate', reportAddress);
  },

  // Desktop browsers have no share sheet.
  async shareText(text) {
    window.prompt('Share this text', text);
  },
};
