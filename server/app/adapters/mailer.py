from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib

from app.settings import AdapterSettings

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class SmtpMailer:
    def __init__(self, settings: AdapterSettings) -> None:
        self.settings = settings

    async def send_mail(self, mail: Mail) -> None:
        sender = self.settings.mail_sender
        message = EmailMessage()
        message["From"] = formataddr((sender.name, sender.email))
        message["To"] = mail.recipient
        # A header cannot hold a line break, and a subject can contain user text.
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.body)

        password = self.settings.smtp_password
        await aiosmtplib.send(
            message,
            hostname=self.settings.smtp_host,
            port=self.settings.smtp_port,
            username=self.settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=self.settings.smtp_security == "tls",
            start_tls=self.settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
