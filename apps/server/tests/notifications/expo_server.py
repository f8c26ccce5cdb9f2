"""A local mock of Expo's push API."""

import json
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

UNREGISTERED_RESULT = {"status": "error", "details": {"error": "DeviceNotRegistered"}}
PROJECT_CONFLICT_BODY = {"errors": [{"code": "PUSH_TOO_MANY_EXPERIENCE_IDS"}]}
# In `failure_statuses`, closes the connection without a response.
NO_RESPONSE = 0


class ExpoServer(HTTPServer):
    """A ticket's id is its token. The tokens `invalid`, `uninstalled` and `foreign` fail."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ExpoRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/push"
        self.failure_statuses = []
        self.bodies_by_path = {"/push/send": [], "/push/getReceipts": []}
        self.authorization = None


class ExpoRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.bodies_by_path[self.path].append(body)
        self.server.authorization = self.headers["Authorization"]
        if self.server.failure_statuses:
            self.send_json(self.server.failure_statuses.pop(0), {"errors": []})
        elif self.path == "/push/send":
            self.send_tickets([message["to"] for message in body])
        else:
            self.send_receipts(body["ids"])

    def send_tickets(self, tokens):
        if "foreign" in tokens and len(tokens) > 1:
            self.send_json(400, PROJECT_CONFLICT_BODY)
            return
        tickets = [
            UNREGISTERED_RESULT if token == "invalid" else {"status": "ok", "id": token}
            for token in tokens
        ]
        self.send_json(200, {"data": tickets})

    def send_receipts(self, ticket_ids):
        receipts = {
            ticket_id: UNREGISTERED_RESULT if ticket_id == "uninstalled" else {"status": "ok"}
            for ticket_id in ticket_ids
        }
        self.send_json(200, {"data": receipts})

    def send_json(self, status, body):
        if status != NO_RESPONSE:
            self.send_response(status)
            self.end_headers()
            self.wfile.write(json.dumps(body).encode())


@contextmanager
def run_expo_server():
    with ExpoServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
        yield server
        server.shutdown()
