import email.policy
import sys
from urllib.parse import urlsplit

import pytest
from aiosmtpd.controller import Controller

from test.support.processes import LOOPBACK_HOST, is_listening, wait_until
from test.support.sign_in import extract_code


class GreylistingHandler:
    """Refuses the first delivery attempt with a temporary error."""

    def __init__(self):
        self.attempt_count = 0
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.attempt_count += 1
        if self.attempt_count == 1:
            return "451 Try again later"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def smtp_handler(process_environment):
    handler = GreylistingHandler()
    controller = Controller(handler, LOOPBACK_HOST, int(process_environment["SMTP_PORT"]))
    controller.start()
    yield handler
    controller.stop()


@pytest.fixture
async def worker_process(start_process, process_environment):
    port = urlsplit(process_environment["REDIS_URL"]).port
    start_process("redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", "")
    await wait_until(lambda: is_listening(port))
    command = "celery --app app.worker worker --pool solo --without-mingle --loglevel INFO"
    return start_process(sys.executable, "-m", *command.split())


@pytest.mark.usefixtures("worker_process")
async def test_worker_retries_and_delivers_a_code_without_logging_it(
    start_api_process, network_client, technician_client, smtp_handler, process_log_path
):
    await start_api_process()
    body = {"email": technician_client.email}

    await network_client.post_json("/auth/code", body)
    await wait_until(lambda: smtp_handler.messages)

    [message] = smtp_handler.messages
    code = extract_code(message.get_content())
    assert (message["From"], message["To"]) == ("Pestmark <pestmark@example.com>", body["email"])
    assert (await network_client.post("/auth/verify", json={**body, "code": code})).is_success
    assert code not in process_log_path.read_text()
