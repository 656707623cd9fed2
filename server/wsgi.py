"""Entry point for the `flask` command and for gunicorn."""

from fennlo_server.app import create_app

app = create_app()
