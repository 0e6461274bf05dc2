import pytest

from kroplik.register import store
from tests.register.factories import (
    PRODUCTS_FILE_NAME,
    USES_FILE_NAME,
    build_numbered_product_rows,
    build_product_row,
    build_use_row,
    write_edition,
)
from tests.register.ministry_server import LABELS_PAGE_PATH, PRODUCTS_PAGE_PATH, Reply

ALFA_ROW = build_product_row()
BETA_ROW = build_product_row("Beta", "R-2/2021")


def list_names(search):
    return [item["name"] for item in search()["items"]]


def test_import_reports_counts_and_unread_rows(import_rows):
    output = import_rows(use_rows=[build_use_row(), build_use_row(dose="2 pałeczki na doniczkę")])

    assert "2026-10-16: 1 products, 2 uses, 0 products withdrawn" in output
    assert "Rejestr_zastosowanie.xlsx, row 3: 2 pałeczki na doniczkę" in output


def test_import_resolves_a_relative_directory_against_init_cwd(run_command, tmp_path):
    write_edition(tmp_path)

    assert run_command("import", tmp_path.name, INIT_CWD=str(tmp_path.parent)).exit_code == 0


def test_import_names_an_unavailable_database(run_command, database_url, tmp_path):
    result = run_command("import", write_edition(tmp_path), DATABASE_URL=f"{database_url}_missing")

    assert result.exit_code == 1
    assert "the database at DATABASE_URL is unavailable" in result.output


def test_repeating_an_import_changes_nothing(import_rows, get_product):
    import_rows()
    expected = get_product("alfa")

    import_rows()

    assert get_product("alfa") == expected


def test_a_new_edition_updates_a_product_under_the_same_id(import_rows, get_product):
    import_rows([build_product_row("Alfa 250 EC", "R-1/2020 wu")])
    register_id = get_product("alfa")["registerId"]

    import_rows([build_product_row("ALFA 250EC", "R-1/2020wu", permit_expiry="2030-01-31")])

    product = get_product("alfa")
    assert (product["registerId"], product["permitExpiry"]) == (register_id, "2030-01-31")


def test_a_withdrawn_product_stays_readable_with_its_uses(import_rows, get_product):
    import_rows([ALFA_ROW, BETA_ROW])

    import_rows([BETA_ROW])

    product = get_product("alfa")
    assert (product["isWithdrawn"], product["uses"][0]["crop"]) == (True, "jabłoń")


def test_a_product_that_returns_is_no_longer_withdrawn(import_rows, get_product):
    import_rows([ALFA_ROW, BETA_ROW])
    import_rows([BETA_ROW])

    import_rows([ALFA_ROW, BETA_ROW])

    assert get_product("alfa")["isWithdrawn"] is False


@pytest.mark.parametrize("file_name", [PRODUCTS_FILE_NAME, USES_FILE_NAME])
def test_a_truncated_file_leaves_the_old_register(
    import_rows, run_command, search, tmp_path, file_name
):
    import_rows([BETA_ROW])
    path = write_edition(tmp_path) / file_name
    path.write_bytes(path.read_bytes()[:2000])

    result = run_command("import", tmp_path)

    assert result.exit_code == 1
    assert f"{file_name} is damaged, truncated or not an XLSX workbook" in result.output
    assert list_names(search) == ["Beta"]


def test_a_failure_while_saving_leaves_the_old_register(import_rows, get_product, monkeypatch):
    import_rows()
    expected = get_product("alfa")
    monkeypatch.setattr(store, "_COPY_USES_STATEMENT", "COPY missing_table FROM STDIN")

    with pytest.raises(Exception, match="missing_table"):
        import_rows([build_product_row(permit_expiry="2030-01-31"), BETA_ROW])

    assert get_product("alfa") == expected


def test_import_refuses_under_half_of_the_current_products(import_rows, run_command, tmp_path):
    import_rows(build_numbered_product_rows(5))

    result = run_command("import", write_edition(tmp_path, build_numbered_product_rows(2)))

    assert (result.exit_code, "look truncated" in result.output) == (1, True)


def test_allow_shrink_accepts_a_much_smaller_edition(import_rows, run_command, search, tmp_path):
    import_rows(build_numbered_product_rows(5))

    run_command("import", write_edition(tmp_path), "--allow-shrink")

    assert list_names(search) == ["Alfa 250 EC"]


def test_update_imports_the_newest_edition_on_the_site(run_command, ministry, search):
    run_command("update", MINISTRY_URL=ministry.url)

    assert search()["edition"] == {"date": "2026-10-16", "source": "full", "productCount": 1}


def test_update_names_the_missing_setting(run_command):
    result = run_command("update")

    assert (result.exit_code, "MINISTRY_URL is not set" in result.output) == (1, True)


@pytest.mark.parametrize(
    ("path", "reply", "message"),
    [
        (PRODUCTS_PAGE_PATH, Reply(b"<p>Nowa strona</p>"), "has no link to rejestr_sor"),
        ("/attachment/uses", Reply(status=503), "answered with status 503"),
        ("/attachment/uses", Reply(b"<html></html>"), "not an XLSX workbook"),
    ],
)
def test_a_failed_update_leaves_the_old_register(
    import_rows, run_command, ministry, search, path, reply, message
):
    import_rows([BETA_ROW])
    ministry.replies[path] = reply

    result = run_command("update", MINISTRY_URL=ministry.url)

    assert (result.exit_code, message in result.output) == (1, True)
    assert list_names(search) == ["Beta"]


def test_update_keeps_the_new_edition_when_only_the_labels_fail(run_command, ministry, search):
    ministry.replies[LABELS_PAGE_PATH] = Reply(status=500)

    result = run_command("update", MINISTRY_URL=ministry.url)

    assert (result.exit_code, list_names(search)) == (1, ["Alfa 250 EC"])
