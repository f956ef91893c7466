import signal
import subprocess
import sys

from dev.processes import SERVER_DIRECTORY

COMMAND = [
    *(sys.executable, "-m", "celery", "-A", "wakelore.worker:celery_app", "worker"),
    *("--pool=solo", "--without-mingle", "--without-gossip"),
]


class Worker:
    """A Celery worker in one process, which a test can suspend, kill and start again."""

    def __init__(self, environment: dict[str, str]) -> None:
        self._environment = environment
        self.start_process()

    def start_process(self) -> None:
        self._process = subprocess.Popen(COMMAND, cwd=SERVER_DIRECTORY, env=self._environment)

    def suspend_process(self) -> None:
        self._process.send_signal(signal.SIGSTOP)

    def resume_process(self) -> None:
        self._process.send_signal(signal.SIGCONT)

    def kill_process(self) -> None:
        self._process.kill()
        self._process.wait()
