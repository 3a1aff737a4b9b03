/**
 * Runs in the page, and replaces the browser's asynchronous `history.go` with a synchronous one. The router waits 100 ms
 * for a traversal and treats a later `popstate` as the browser's Back button, which closes the screen that a test has
 * opened meanwhile. A pending traversal also aborts a page load. A phone has no browser history.
 */
export function installSynchronousHistory(): void {
  const replaceState = history.replaceState.bind(history);
  const entries: { state: unknown; url: string }[] = [];
  let currentIndex = 0;

  function storeCurrentEntry(): void {
    entries[currentIndex] = { state: history.state, url: location.href };
  }

  history.pushState = (state, title, url) => {
    storeCurrentEntry();
    currentIndex += 1;
    entries.length = currentIndex;
    replaceState(state, title, url);
  };

  history.go = (delta = 0) => {
    const entry = entries[currentIndex + delta];
    if (entry) {
      storeCurrentEntry();
      currentIndex += delta;
      replaceState(entry.state, "", entry.url);
      dispatchEvent(new PopStateEvent("popstate", { state: entry.state }));
    }
  };
}
