// `?tablet` is not in the link table, so it is moved to sessionStorage before the app reads the
// address. The entry point must import this module first.
const url = new URL(location.href);
if (url.searchParams.has('tablet')) {
  sessionStorage.setItem('tablet', 'true');
  url.searchParams.delete('tablet');
  history.replaceState(null, '', url);
}

document.body.classList.toggle('phone', sessionStorage.getItem('tablet') === null);
