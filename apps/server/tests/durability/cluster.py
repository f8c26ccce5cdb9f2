"""A private PostgreSQL cluster, which a test may crash and restart."""

import asyncio
import os
import shutil
import subprocess
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import URL

from benchmarks.processes import HOST, find_free_port

# PostgreSQL refuses to run as root.
OWNER = "nobody" if os.geteuid() == 0 else None


def find_pg_ctl():
    """Search PATH, then the versioned directories in which Debian keeps the server's binaries."""
    debian_directories = sorted(map(str, Path("/usr/lib/postgresql").glob("*/bin")), reverse=True)
    search_path = os.pathsep.join([*os.get_exec_path(), *debian_directories])
    pg_ctl = shutil.which("pg_ctl", path=search_path)
    if pg_ctl is None:
        raise FileNotFoundError("pg_ctl was not found. Add PostgreSQL's bin directory to PATH.")
    return pg_ctl


class Cluster:
    def __init__(self, directory):
        self._directory = directory
        self.url = URL.create(
            "postgresql", "emberday", host=HOST, port=find_free_port(), database="postgres"
        )

    async def initialize(self):
        options = "--username=emberday --auth=trust --encoding=UTF8 --no-locale --no-sync"
        await self._run_pg_ctl("init", f"--options={options}")

    async def start(self):
        await self._run_pg_ctl(
            "start", "--log=postgres.log", f"--options=-h {HOST} -p {self.url.port} -k ''"
        )

    async def stop(self, mode):
        """`fast` shuts down cleanly. `immediate` aborts, so the next start runs crash recovery."""
        await self._run_pg_ctl("stop", f"--mode={mode}")

    @asynccontextmanager
    async def simulate_outage(self, mode):
        await self.stop(mode)
        try:
            yield
        finally:
            await self.start()

    async def _run_pg_ctl(self, *arguments):
        command = [find_pg_ctl(), "--pgdata=data", "--silent", *arguments]
        await asyncio.to_thread(
            subprocess.run, command, cwd=self._directory, user=OWNER, check=True
        )


@asynccontextmanager
async def run_cluster():
    with TemporaryDirectory(prefix="emberday-cluster-") as directory:
        if OWNER:
            shutil.chown(directory, OWNER)
        cluster = Cluster(directory)
        await cluster.initialize()
        await cluster.start()
        try:
            yield cluster
        finally:
            await cluster.stop("immediate")
