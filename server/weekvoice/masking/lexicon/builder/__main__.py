import sys
from pathlib import Path

from weekvoice.masking.lexicon.builder.hunspell_files import write_dictionaries
from weekvoice.masking.lexicon.builder.word_index import build_index
from weekvoice.masking.lexicon.entries import INDEX_FILE_NAME

output_directory = Path(sys.argv[1])
write_dictionaries(output_directory)
build_index().save(str(output_directory / INDEX_FILE_NAME))
