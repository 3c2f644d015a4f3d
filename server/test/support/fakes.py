from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 1, 8, 9, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def get_time(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class FakeJobQueue:
    def __init__(self):
        self.mails = []

    async def enqueue_mail(self, mail):
        self.mails.append(mail)


class FakeMediaStorage:
    def __init__(self):
        self.files = {}
        self.write_error = None

    async def write_file(self, key, content):
        if self.write_error:
            raise self.write_error
        self.files[key] = content

    async def read_file(self, key):
        if key not in self.files:
            raise FileNotFoundError(key)
        return self.files[key]
