import os
import subprocess
import sys

from dev.processes import SERVER_DIRECTORY, find_free_port


def test_unreachable_postgresql_gives_a_one_line_message() -> None:
    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/wakelore"},
        capture_output=True,
        text=True,
        timeout=60,
    )
    [line] = result.stderr.splitlines()
    assert line.startswith("Cannot use PostgreSQL")
