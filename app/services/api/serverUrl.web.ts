// Our server's address. In the browser it is the one that served the app.
export const serverUrl = window.location.origin;
