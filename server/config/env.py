from pathlib import Path

import environ

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent

env = environ.Env()
