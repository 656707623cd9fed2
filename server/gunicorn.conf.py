"""Read by `gunicorn` when it starts in this directory."""

import os

wsgi_app = "wsgi:app"
bind = "127.0.0.1:8000"
# Synchronous workers are enough behind nginx, which buffers slow clients and caches the clips.
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# The socket's default path is in the home directory, where two instances would share it.
control_socket_disable = True
