import os
import subprocess
import sys

from dev.processes import SERVER_DIRECTORY, find_free_port


def run_module(arguments: list[str], **variables: str) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **variables},
        capture_output=True,
        text=True,
        timeout=120,
    )


def test_development_server_reports_unreachable_postgresql_in_one_line() -> None:
    result = run_module(["dev"], DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/wakelore")
    [line] = result.stderr.splitlines()
    assert line.startswith("Cannot use PostgreSQL")


def test_gunicorn_exits_without_a_secret_key() -> None:
    result = run_module(
        ["gunicorn", "--bind=127.0.0.1:0", "--no-control-socket", "wakelore.wsgi:app"],
        SECRET_KEY="",
    )
    assert result.returncode != 0
    assert "Missing environment variables: SECRET_KEY" in result.stderr
