from app.adapters.mailer import Mail


class PrintingJobQueue:
    """Prints each mail in the terminal, so that development needs neither Redis nor SMTP."""

    async def enqueue_mail(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}: {' '.join(mail.body.split())}", flush=True)
