export function serveLinks(request, response) {
  response.sendStatus(404);
}
