/**
 * Keeps the whole web app on the device. A new version installs beside the running one and takes over only once every
 * window has closed (nothing here calls `skipWaiting`), so an update never interrupts a draft.
 */
import { clientsClaim, type WorkboxPlugin } from 'workbox-core';
import { addPlugins, createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

// script/build-web fills these in.
declare const OFFLINE_FILES: PrecacheEntry[];
declare const RESPONSE_HEADERS: Record<string, string>;

/** Gives threads, and a security policy inside workers, on a host that cannot set headers. */
const withOwnHeaders: WorkboxPlugin = {
  async handlerWillRespond({ response }) {
    const headers = new Headers(response.headers);
    for (const [name, value] of Object.entries(RESPONSE_HEADERS)) headers.set(name, value);
    return new Response(response.body, { status: response.status, statusText: response.statusText, headers });
  },
};

addPlugins([withOwnHeaders]);
precacheAndRoute(OFFLINE_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
clientsClaim();
