from weekvoice.core.jobs import run_at_worker_start
from weekvoice.masking.lexicon.loading import load_lexicons

run_at_worker_start(load_lexicons)
