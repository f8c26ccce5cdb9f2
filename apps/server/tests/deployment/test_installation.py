"""The `emberday` command, installed in an environment that cannot import the checkout."""

import asyncio
import os
import shutil
import subprocess
import sys
import sysconfig
import venv
from contextlib import asynccontextmanager
from pathlib import Path

import pytest
from sqlalchemy import inspect, text

from benchmarks.processes import (
    create_http_client,
    find_free_port,
    stop_process,
    wait_until_healthy,
)
from dev.database import open_temporary_database
from emberday.models.base import Base

SERVER_DIRECTORY = Path(__file__).parents[2]
OFFLINE_OPTIONS = ["--quiet", "--no-index", "--no-deps", "--no-build-isolation"]

pytestmark = pytest.mark.usefixtures("production_environment")


def run_pip(*arguments):
    subprocess.run([sys.executable, "-m", "pip", *arguments, *OFFLINE_OPTIONS], check=True)


def install_server(requirement, directory):
    """Create a virtual environment that takes only the dependencies from the current one."""
    venv.create(directory, symlinks=True)
    [site_packages] = directory.glob("lib/*/site-packages")
    (site_packages / "dependencies.pth").write_text(sysconfig.get_path("purelib"))
    run_pip("--python", directory, "install", "--ignore-installed", requirement)
    return directory


def list_package_files(installation):
    [package] = installation.glob("lib/*/site-packages/emberday")
    return {path.relative_to(package) for path in package.rglob("*")}


@asynccontextmanager
async def run_command(installation, *arguments, **options):
    process = await asyncio.create_subprocess_exec(
        installation / "bin/emberday", *arguments, cwd=installation, **options
    )
    try:
        yield process
    finally:
        await stop_process(process)


@pytest.fixture(scope="module")
def installation(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("wheel")
    run_pip("wheel", "--wheel-dir", output_directory, SERVER_DIRECTORY)
    [wheel] = output_directory.glob("*.whl")
    return install_server(wheel, output_directory / "environment")


async def test_wheel_migrates_an_empty_database(installation, monkeypatch):
    async with open_temporary_database() as engine, engine.connect() as connection:
        await connection.execute(text("DROP SCHEMA public CASCADE"))
        await connection.execute(text("CREATE SCHEMA public"))
        await connection.commit()
        monkeypatch.setenv("DATABASE_URL", engine.url.render_as_string(hide_password=False))

        async with run_command(installation, "migrate") as process:
            await process.wait()

        table_names = await connection.run_sync(lambda bind: inspect(bind).get_table_names())

    assert set(table_names) == {*Base.metadata.tables, "alembic_version"}


async def test_wheel_serves_the_api(installation):
    port = find_free_port()

    async with (
        run_command(installation, "serve", f"--port={port}") as process,
        create_http_client(port) as client,
    ):
        await wait_until_healthy(process, port)
        response = await client.get("/legal/terms")

    assert "<h1>Terms of use</h1>" in response.text


@pytest.mark.usefixtures("session_factory")
async def test_wheel_runs_the_worker_until_sigterm(installation):
    async with run_command(installation, "worker", stderr=subprocess.PIPE) as process:
        first_log_line = await process.stderr.readline()

    assert b"Worker started" in first_log_line
    assert (process.returncode, await process.stderr.read()) == (0, b"")


def test_git_url_installs_the_files_of_the_wheel(installation, tmp_path):
    repository = tmp_path / "repository"
    shutil.copytree(
        SERVER_DIRECTORY,
        repository / "apps/server",
        ignore=shutil.ignore_patterns(".*", "__pycache__"),
    )
    git = ["git", "-c", "user.name=Test", "-c", "user.email=test@example.com"]
    for arguments in (["init"], ["add", "."], ["commit", "--no-gpg-sign", "--message=Release"]):
        subprocess.run(
            [*git, *arguments], cwd=repository, check=True, env={"PATH": os.environ["PATH"]}
        )

    url = f"git+{repository.as_uri()}#subdirectory=apps/server"
    git_installation = install_server(url, tmp_path / "environment")

    assert list_package_files(git_installation) == list_package_files(installation)
