"""Parses the Swift files named in the arguments and exits with status 1 on a syntax error."""

import sys
from pathlib import Path

import tree_sitter_swift
from tree_sitter import Language, Parser


def find_error_nodes(node):
    if node.is_error or node.is_missing:
        return [node]
    child_errors = [error for child in node.children for error in find_error_nodes(child)]
    # A missing token that the grammar hides has no node; only its parent's flag shows it.
    return [node] if node.has_error and not child_errors else child_errors


def check_files(paths):
    parser = Parser(Language(tree_sitter_swift.language()))
    error_count = 0
    for path in paths:
        for node in find_error_nodes(parser.parse(Path(path).read_bytes()).root_node):
            row, column = node.start_point
            print(f"{path}:{row + 1}:{column + 1}: syntax error", file=sys.stderr)
            error_count += 1
    print(f"Parsed {len(paths)} Swift files with {error_count} syntax errors")
    return 1 if error_count > 0 or not paths else 0


if __name__ == "__main__":
    sys.exit(check_files(sys.argv[1:]))
