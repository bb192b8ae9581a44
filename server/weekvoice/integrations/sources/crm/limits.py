MAX_DEAL_COUNT = 500
# Applies to companies and to contacts. Those of a won deal are read in addition.
MAX_NAME_COUNT = 5000
BATCH_SIZE = 100


def split_into_batches(ids: set[str]) -> list[list[str]]:
    sorted_ids = sorted(ids)
    return [sorted_ids[index : index + BATCH_SIZE] for index in range(0, len(ids), BATCH_SIZE)]
