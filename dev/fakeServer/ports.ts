// The app's dev entry point bundles this file, so it must not import Node modules.
export const HTTPS_PORT = 8443;
export const HTTP_PORT = 8080;
