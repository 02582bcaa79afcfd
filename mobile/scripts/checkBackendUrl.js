/** Throws unless this kind of build can call the address that app.json gives it. */
function checkBackendUrl(backendUrl, kind) {
  const address = backendUrl[kind];
  const schemes = kind === 'release' ? ['https://'] : ['https://', 'http://'];
  if (address === '') {
    if (kind === 'release') {
      console.warn('app.json has no backendUrl.release, so this build will only work offline.');
    }
    return;
  }
  const isUsable =
    URL.canParse(address) &&
    !/[\s?#@]/.test(address) &&
    schemes.some(scheme => address.toLowerCase().startsWith(scheme));
  if (!isUsable) {
    throw new Error(
      `backendUrl.${kind} in app.json must be "" or start with ${schemes.join(' or ')}, ` +
        'with no spaces, query or password, like "https://walkday.example.com".',
    );
  }
}

module.exports = { checkBackendUrl };
