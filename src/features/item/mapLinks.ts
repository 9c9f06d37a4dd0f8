/** iOS opens `maps:` links and Android `geo:` links. Each gets its own kind, so that a place opens on either phone. */
export function addressFor(href: string, system: string): string {
  const geo = /^geo:([-+\d.]+,[-+\d.]+)[^?]*(?:\?(?:.*&)?q=([^&]*))?/.exec(href);
  if (geo && system === 'ios')
    return geo[1] === '0,0' && geo[2] ? `maps:?q=${geo[2]}` : `maps:?ll=${geo[1]}&q=${geo[2] ?? geo[1]}`;
  const place = /^maps:.*?[?&](?:ll|q|address|daddr)=([^&]+)/.exec(href);
  return place && system === 'android' ? `geo:0,0?q=${place[1]}` : href;
}
